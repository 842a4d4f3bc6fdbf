import { createDeferredComponent } from '../../../components/createDeferredComponent';

export default createDeferredComponent('OpenSourceScreen');

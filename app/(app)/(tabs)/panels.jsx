export { default } from '../../../components/PanelsHome/PanelsHomeScreen';

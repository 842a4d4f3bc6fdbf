import ListRow from '../../ListRow';
import Stepper from '../../Stepper';

export default function StepperRow({ subtitle, ...stepperProps }) {
    return (
        <ListRow title={stepperProps.label} subtitle={subtitle} trailing={<Stepper {...stepperProps} />} />
    );
}

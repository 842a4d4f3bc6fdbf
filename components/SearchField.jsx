import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { COLORS } from '../constants/tokens';
import Field from './Field';
import IconButton from './IconButton';

export default function SearchField({ value, onChangeText, placeholder, ...fieldProps }) {
    return (
        <Field
            label={placeholder}
            isLabelHidden
            icon={Search}
            size="small"
            role="searchbox"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            placeholder={placeholder}
            value={value}
            onChangeText={onChangeText}
            trailing={
                value !== '' && (
                    <IconButton
                        icon={X}
                        label="Clear search"
                        variant="plain"
                        color={COLORS.textSecondary}
                        onPress={() => onChangeText('')}
                    />
                )
            }
            {...fieldProps}
        />
    );
}

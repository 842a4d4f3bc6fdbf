import { yupResolver } from '@hookform/resolvers/yup';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { THEME_COLOR_NAMES } from '../constants/themeColors';
import { navigateBack } from '../services/navigation';
import { saveTheme } from '../services/saveTheme';
import { themeFormSchema } from '../utils/formSchemas';
import { parseHexColor } from '../utils/hexColor';
import { getThemePanelIds } from '../utils/themeUsage';
import { useClientId } from './useClientId';
import { useDiscardGuard } from './useDiscardGuard';
import { useServerMutation } from './useServerMutation';

/** The Theme Editor's state. Fields that the user has not changed follow the server's values. */
export function useThemeForm(theme, panels) {
    const newThemeId = useClientId();
    const savedColors = pick(theme, THEME_COLOR_NAMES);
    const {
        control,
        formState: { dirtyFields },
        handleSubmit,
    } = useForm({
        values: { name: theme.name, ...savedColors, panelIds: getThemePanelIds(theme, panels) },
        resetOptions: { keepDirtyValues: true },
        resolver: yupResolver(themeFormSchema),
        mode: 'onTouched',
    });
    const draft = useWatch({ control });
    const save = useServerMutation({
        mutationFn: (values) => saveTheme({ theme, values, panels, newThemeId }),
        successTitle: 'Theme saved',
        failureTitle: "Couldn't save the theme",
    });
    const changedFieldNames = Object.keys(dirtyFields);

    useDiscardGuard(changedFieldNames.length > 0 && !save.isSuccess);
    // Leaving from an effect lets the discard guard turn off first.
    useEffect(() => {
        if (save.isSuccess) navigateBack('/themes');
    }, [save.isSuccess]);

    return {
        control,
        previewColors: mapValues(savedColors, (savedColor, name) => parseHexColor(draft[name]) ?? savedColor),
        isCopy: theme.isBuiltIn && changedFieldNames.some((name) => name !== 'panelIds'),
        isSaving: save.isPending,
        submitForm: handleSubmit((values) => save.mutate(values)),
    };
}

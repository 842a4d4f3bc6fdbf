import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { usePanels } from '../../hooks/usePanels';
import { useRefetchWhileFocused } from '../../hooks/useRefetchWhileFocused';
import { useThemes } from '../../hooks/useThemes';
import { getThemeCaption } from '../../utils/themeUsage';
import Button from '../Button';
import CardGridPage from '../CardGridPage';
import PageHeader from '../PageHeader';
import PreviewCard, { getPreviewGridLayout } from '../PreviewCard';
import ThemeMenu from './ThemeMenu';
import ThemeSwatch from './ThemeSwatch';

export default function ThemesScreen() {
    const themesQuery = useThemes();
    const panelsQuery = usePanels();
    const { data: themes = [] } = themesQuery;
    const { data: panels = [] } = panelsQuery;
    const [menuTheme, setMenuTheme] = useState(null);
    useRefetchWhileFocused(panelsQuery);

    const sections = [
        { key: 'own', title: 'Your themes', items: themes.filter(({ isBuiltIn }) => !isBuiltIn) },
        { key: 'builtIn', title: 'Built in', items: themes.filter(({ isBuiltIn }) => isBuiltIn) },
    ];

    function renderCard(theme) {
        return (
            <PreviewCard
                title={theme.name}
                subtitle={getThemeCaption(theme, panels)}
                onPress={() => router.navigate(`/themes/${theme.id}`)}
                onMenuPress={() => setMenuTheme(theme)}
            >
                <ThemeSwatch theme={theme} />
            </PreviewCard>
        );
    }

    return (
        <>
            <CardGridPage
                query={themesQuery}
                sections={sections}
                getGridLayout={getPreviewGridLayout}
                renderCard={renderCard}
                header={
                    <PageHeader overline="Colors for your panels" title="Themes">
                        <Button
                            label="New theme"
                            icon={Plus}
                            variant="secondary"
                            size="small"
                            onPress={() => router.navigate('/themes/new')}
                        />
                    </PageHeader>
                }
            />
            {menuTheme && <ThemeMenu theme={menuTheme} panels={panels} onClose={() => setMenuTheme(null)} />}
        </>
    );
}

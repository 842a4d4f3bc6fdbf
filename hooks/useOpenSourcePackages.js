import { useQuery } from '@tanstack/react-query';

async function loadPackages() {
    const { packages, paragraphs } = (await import('../assets/licenses.json')).default;
    return packages.map(({ name, license, paragraphIndexes }) => ({
        name,
        license,
        text: paragraphIndexes.map((index) => paragraphs[index]).join('\n\n'),
    }));
}

/** Loads the output of scripts/generateLicenses.js: `{name, license, text}` per package. */
export function useOpenSourcePackages() {
    return useQuery({ queryKey: ['openSourcePackages'], queryFn: loadPackages, staleTime: 'static' });
}

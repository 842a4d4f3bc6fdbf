import { useQuery } from '@tanstack/react-query';

/** Loads the output of scripts/generateLicenses.js: `{name, license, text}` per package. */
export function useOpenSourcePackages() {
    return useQuery({
        queryKey: ['openSourcePackages'],
        queryFn: async () => (await import('../assets/licenses.json')).default,
        staleTime: 'static',
    });
}

export const API_ORIGIN = process.env.EXPO_PUBLIC_API_URL;

if (!API_ORIGIN) {
    throw new Error(
        'EXPO_PUBLIC_API_URL must be set to the server origin, such as https://panels.example.com',
    );
}

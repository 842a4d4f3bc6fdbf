export function getGradientStyle(gradient) {
    return { backgroundImage: gradient };
}

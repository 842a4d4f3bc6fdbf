/** A gradient as a style costs a tile no extra view. `gradient` is in CSS syntax. */
export function getGradientStyle(gradient) {
    return { experimental_backgroundImage: gradient };
}

/** Does nothing: on phones the tiles' accessibility actions offer the same commands. */
export function useEditorShortcuts() {}

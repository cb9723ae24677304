/** Every `<language>/<area>.json` in this folder. Metro gathers them, so a new file needs no entry anywhere. */
export default require.context('.', true, /\.json$/);

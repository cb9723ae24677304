/** An installed app is left only through its navigator, so there is nothing more to guard. */
export const guardBrowser = () => () => {};

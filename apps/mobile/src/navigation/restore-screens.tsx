export const restoreScreens = <></>;

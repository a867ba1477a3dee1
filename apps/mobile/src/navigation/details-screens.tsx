export const detailsScreens = <></>;

export const scanScreens = <></>;

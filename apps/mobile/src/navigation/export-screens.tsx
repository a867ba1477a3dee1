export const exportScreens = <></>;

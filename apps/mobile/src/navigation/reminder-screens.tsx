export const reminderScreens = <></>;

import { AllDatesScreen } from '../features/reminders/all-dates-screen';
import { ReminderEditorScreen } from '../features/reminders/reminder-editor-screen';
import { SHEET_ROUTE_OPTIONS, Stack } from './stack';

export const reminderScreens = (
  <>
    <Stack.Screen name="AllDates" component={AllDatesScreen} />
    <Stack.Screen
      name="ReminderEditor"
      component={ReminderEditorScreen}
      options={SHEET_ROUTE_OPTIONS}
    />
  </>
);

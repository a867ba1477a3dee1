import { DetailsScreen } from '../features/details/details-screen';
import { Stack } from './stack';

export const detailsScreens = <Stack.Screen name="Details" component={DetailsScreen} />;

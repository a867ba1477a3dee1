import { z } from 'zod';

import { searchFiltersSchema } from './search-filters';

export const searchRequestSchema = z.object({ query: z.string(), filters: searchFiltersSchema });
export type SearchRequest = z.infer<typeof searchRequestSchema>;

/** The form draft that holds the Search tab's request, because navigation state must hold no text. */
export const SEARCH_FORM_KEY = 'search';

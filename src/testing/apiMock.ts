import MockAdapter from 'axios-mock-adapter';

import { apiClient } from '@/api/client';

/** Answers the API client's requests. A request with no handler gets a 404. */
export const apiMock = new MockAdapter(apiClient);

afterEach(() => apiMock.reset());

import openApi from '../../../backend/openapi.json';
import { getErrorCodeMessage } from './errorMessage';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));

it('has a message of its own for every error code of the server', () => {
  const generalMessage = getErrorCodeMessage('INTERNAL');

  const codes = openApi.components.schemas.ErrorCode.enum.filter(
    (code) => getErrorCodeMessage(code) === generalMessage,
  );

  expect(codes).toEqual(['INTERNAL']);
});

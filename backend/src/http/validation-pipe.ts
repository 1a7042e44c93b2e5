import { StandardSchemaValidationPipe } from '@nestjs/common';

import { ApiError } from '../errors/api-error.ts';

const MAX_REPORTED_ISSUES = 5;

export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => {
    const descriptions = issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map((issue) => `${issue.path?.map(String).join('.') || 'value'}: ${issue.message}`);
    return new ApiError('INVALID_INPUT', descriptions.join('; '));
  },
});

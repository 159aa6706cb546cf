// Patterns for expect(response).toMatchObject(…).

export function buildConflict(code: string, details?: object) {
  return {status: 409, body: details ? {code, details} : {code}};
}

export function buildFieldErrors(fieldErrors: object) {
  return {status: 422, body: {code: 'validation_failed', fieldErrors}};
}

export function buildPermissionDenied(permission: string) {
  return {status: 403, body: {code: 'permission_denied', details: {permission}}};
}

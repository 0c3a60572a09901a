export const en = {
  signInSubject: 'Your Virage sign-in code',
  signInBody:
    'Your Virage code is {{code}}\n\nIt works once, for the next {{minutes}} minutes. Never share it.\n\nIf you did not ask for a code, you can ignore this email.',
};

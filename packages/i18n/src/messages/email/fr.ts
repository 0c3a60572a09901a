export const fr = {
  signInSubject: 'Votre code de connexion Virage',
  signInBody:
    'Votre code Virage est {{code}}\n\nIl est à usage unique et valable {{minutes}} minutes. Ne le communiquez à personne.\n\nSi vous n’avez pas demandé de code, ignorez cet e-mail.',
};

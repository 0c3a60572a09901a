export const tr = {
  signInSubject: 'Virage giriş kodunuz',
  signInBody:
    'Virage giriş kodunuz: {{code}}\n\nKod tek kullanımlıktır ve {{minutes}} dakika geçerlidir. Kimseyle paylaşmayın.\n\nBu kodu siz istemediyseniz bu e-postayı dikkate almayın.',
};

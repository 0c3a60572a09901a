export const tr = {
  searchPrompt: 'Nereye?',
  myLocation: 'Konumum',
  showMyLocation: 'Konumumu göster',
  credit: '© OpenStreetMap katılımcıları',
  shortCredit: '© OpenStreetMap',
  invalidLink: 'Bu bağlantıda bir yer bulunamadı',
  location: {
    allow: 'Konuma izin ver',
    undetermined:
      'Virage, nerede olduğunuzu göstermek ve yol tarif etmek için konumunuzu kullanır.',
    denied: 'Virage konumunuza erişemediği için yol tarif edemiyor.',
    approximate: 'Yalnızca yaklaşık konumunuz biliniyor. Navigasyon için tam konumu açın.',
    services_off: 'Telefonda konum kapalı olduğu için Virage yol tarif edemiyor.',
    searching: 'Konumunuz bulunuyor…',
  },
};

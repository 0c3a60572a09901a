export const tr = {
  searchPrompt: 'Nereye?',
  myLocation: 'Konumum',
  showMyLocation: 'Konumumu göster',
  credit: '© OpenStreetMap katılımcıları',
  shortCredit: '© OpenStreetMap',
  invalidLink: 'Bu bağlantıda bir yer bulunamadı',
  location: {
    allow: 'Konuma izin ver',
    undetermined: 'Virage, sizi haritada göstermek ve yol tarifi vermek için konumunuzu kullanır.',
    denied: 'Virage konumunuza erişemediği için yol tarifi veremiyor.',
    approximate: 'Yalnızca yaklaşık konumunuz biliniyor. Navigasyon için tam konumu açın.',
    services_off: 'Telefonda konum kapalı olduğu için Virage yol tarifi veremiyor.',
    searching: 'Konumunuz bulunuyor…',
  },
};

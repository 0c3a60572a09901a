export const fr = {
  searchPrompt: 'Où allez-vous ?',
  myLocation: 'Ma position',
  showMyLocation: 'Afficher ma position',
  credit: '© Contributeurs d’OpenStreetMap',
  shortCredit: '© OpenStreetMap',
  invalidLink: 'Ce lien ne mène à aucun lieu',
  location: {
    allow: 'Autoriser la localisation',
    undetermined: 'Virage utilise votre position pour vous situer sur la carte et vous guider.',
    denied: 'Virage n’a pas accès à votre position et ne peut pas vous guider.',
    approximate: 'Votre position est approximative. Activez la position exacte pour le guidage.',
    services_off: 'La localisation du téléphone est désactivée : Virage ne peut pas vous guider.',
    searching: 'Recherche de votre position…',
  },
};

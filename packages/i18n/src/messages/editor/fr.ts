export const fr = {
  title: 'Entrées des bâtiments',
  tagline: 'Indiquez les portes, et les conducteurs arriveront du bon côté du bâtiment.',
  language: 'Langue',
  languageName: 'Français',
  desktopOnly: {
    title: 'Utilisez un ordinateur',
    message:
      'Pour placer des entrées, il faut une souris et un grand écran. Ouvrez cette adresse sur un ordinateur fixe ou portable.',
  },
  crash: {
    title: 'Impossible d’afficher la carte',
    message:
      'Rechargez la page. Si cela ne suffit pas, activez l’accélération graphique de votre navigateur ou essayez-en un autre.',
  },
  intro: {
    title: 'Choisissez un bâtiment',
    message: 'Cherchez une adresse, ou zoomez et cliquez sur un bâtiment pour voir ses entrées.',
  },
  search: {
    label: 'Adresse ou lieu',
    searching: 'Recherche…',
    noResults: 'Aucun résultat. Vérifiez l’orthographe ou ajoutez la ville.',
  },
  map: {
    label: 'Carte. Les flèches la déplacent et la touche Entrée clique en son centre.',
    zoomIn: 'Zoomer',
    zoomOut: 'Dézoomer',
    tooFar: 'Les entrées apparaissent en zoomant',
    showEntrances: 'Voir les entrées',
  },
  building: 'Bâtiment',
  entrances: 'Entrées',
  entranceCount_one: '{{count}} entrée',
  entranceCount_other: '{{count}} entrées',
  noEntrances:
    'Aucune porte n’est encore indiquée ici. Les itinéraires s’arrêtent donc sur la voie la plus proche.',
  noLabel: 'Sans libellé',
  signInToEdit: 'Se connecter pour modifier',
  signInNote:
    'Utilisez la même adresse que dans l’application Virage. Si vous n’avez pas de compte, il sera créé.',
  addEntrance: 'Ajouter une entrée',
  placementHint: 'Cliquez sur le mur à l’emplacement de la porte',
  moveHint: 'Faites glisser un repère le long du mur. Les itinéraires en tiennent compte aussitôt.',
  labelPlaceholder: 'Numéro ou nom',
  labelField: 'Libellé de l’entrée {{ordinal}}',
  showEntrance: 'Afficher l’entrée {{ordinal}} dans la liste',
  moveEntrance: 'Déplacer l’entrée {{ordinal}} avec les flèches',
  removeEntrance: 'Supprimer l’entrée {{ordinal}}',
  undo: 'Annuler',
  status: {
    saving: 'Enregistrement…',
    add: 'Entrée ajoutée',
    move: 'Entrée déplacée',
    label: 'Libellé enregistré',
    remove: 'Entrée supprimée',
    undo: 'Modification annulée',
  },
  errors: {
    banned: 'Vous ne pouvez pas modifier les entrées avant le {{date}}',
    limitReached: 'Vous avez atteint la limite pour le moment. Réessayez après {{time}}.',
  },
};

export const en = {
  searchPrompt: 'Where to?',
  myLocation: 'My location',
  showMyLocation: 'Show my location',
  credit: '© OpenStreetMap contributors',
  shortCredit: '© OpenStreetMap',
  invalidLink: "This link doesn't lead to a place",
  location: {
    allow: 'Allow location',
    undetermined: 'Virage uses your location to show where you are and to guide you.',
    denied: "Virage has no access to your location, so it can't guide you.",
    approximate: 'Your location is only approximate. Turn on precise location for guidance.',
    services_off: "Location is turned off on this phone, so Virage can't guide you.",
    searching: 'Finding your location…',
  },
};

export const settings = {
  title: 'Settings',
  units: {
    title: 'Units',
    distance: 'Distance',
    speed: 'Speed',
    altitude: 'Altitude',
    weight: 'Weight',
    arm: 'Arm',
    fuel: 'Fuel',
    temperature: 'Temperature',
    pressure: 'Pressure',
    coordinates: 'Coordinates',
  },
  notations: {
    degreesMinutes: 'Degrees and minutes',
    degreesMinutesSeconds: 'Degrees, minutes and seconds',
    decimalDegrees: 'Decimal degrees',
    mgrs: 'MGRS',
  },
  planning: {
    title: 'Defaults for new missions',
    reserveMin: 'Final reserve',
    contingencyPct: 'Contingency',
    taxiFuelKg: 'Taxi fuel',
    corridorHalfWidthNm: 'Corridor each side',
    clearanceFt: 'Terrain clearance',
  },
  planningNotice: {
    title: 'Hoverline is a planning aid',
    message:
      'Its aircraft figures are transcriptions, not approved data. Check them against your aircraft’s own flight manual before you rely on them. The pilot in command remains responsible for the flight.',
    accept: 'I understand',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    credits: 'Data credits',
  },
  credits: [
    {
      subject: 'Base map',
      credit: '© OpenStreetMap contributors (ODbL), through Protomaps and geo-maps; Natural Earth',
    },
    {
      subject: 'Terrain',
      credit:
        'Mapzen; 3DEP and SRTM data courtesy of the U.S. Geological Survey; NOAA National Geophysical Data Center',
    },
    { subject: 'Airports and navaids', credit: 'OurAirports' },
    { subject: 'US airways, airspace and obstacles', credit: 'Federal Aviation Administration' },
    { subject: 'Airways outside the USA', credit: 'Copyright © 2013, Robin A. Peel (GPL 2.0 or later)' },
    { subject: 'Towns', credit: 'GeoNames (CC BY 4.0)' },
    { subject: 'Forecasts', credit: 'Open-Meteo.com and MET Norway (CC BY 4.0)' },
    { subject: 'METAR, TAF and SIGMET', credit: 'NOAA Aviation Weather Center' },
    { subject: 'Magnetic variation and geoid', credit: 'WMM2025 by NOAA NCEI and BGS; EGM96' },
  ],
  more: {
    title: 'More',
    dataPacks: 'Data packs',
    dataPacksHint: 'Maps, terrain and navigation data for offline use',
    settingsHint: 'Units, position source, subscription and support',
  },
} as const;

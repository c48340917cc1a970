export const map = {
  map: 'Map',
  failure: 'The map stopped working',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  resetHeading: 'Turn the map north-up',
  scale: 'Scale bar: {{length}}',
} as const;

export const settings = {
  title: 'Settings',
  groups: { display: 'Display', recording: 'Recording', support: 'Data and support' },
  units: { title: 'Units', metric: 'Metric', imperial: 'Standard' },
  theme: { title: 'Theme', dark: 'Dark', light: 'Light', system: 'System' },
  defaultMode: 'Default mode',
  thresholds: {
    startSpeedKmh: { title: 'Start speed', description: 'A run starts once you hold this speed.' },
    stopSpeedKmh: { title: 'Stop speed', description: 'Slower than this counts as stopped.' },
    stopHoldS: {
      title: 'Stop hold time',
      description: 'How long you stand before a run saves or pauses.',
    },
  },
  stopSpeedTooHigh: 'Stop speed must be below start speed.',
  appliesToNextRecording: 'Changes apply the next time you arm.',
  battery: {
    title: 'Battery optimisation',
    description: 'Turn it off so that long days record in full',
  },
  feedback: 'Send Feedback',
  version: 'Version {{version}}',
  credits: 'Place names from GeoNames (CC BY 4.0)',
} as const;

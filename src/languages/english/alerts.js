export const alerts = {
  // `titles` and `findings` are keyed by anomaly type.
  titles: {
    straining: '{{name}} may be straining to pee',
    no_pee: 'No pee logged for {{name}}',
    blood: '{{signs}} logged for {{name}}',
    repeated_vomit: '{{name}} is vomiting repeatedly',
    freq_drop: '{{name}} is peeing less often',
    freq_rise: '{{name}} is peeing more often',
    no_stool: 'No poop logged for {{name}}',
    weight_loss: '{{name}} has lost weight',
    gradual_rise: '{{name}} is peeing more than a few months ago',
  },
  findings: {
    straining: 'Logged since {{date}} at {{time}}: {{entries}}.',
    no_pee:
      'No pee logged in the {{hours}} hours after the last one on {{date}}.',
    blood_one: '{{signs}} logged once, on {{date}}.',
    blood_other: '{{signs}} logged in {{count}} entries since {{date}}.',
    repeated_vomit: 'Vomit logged {{count}} times since {{date}}.',
    freq_drop:
      '{{pees}} a day logged since {{date}}, down from the usual {{usual}}.',
    freq_rise:
      '{{pees}} a day logged since {{date}}, up from the usual {{usual}}.',
    no_stool:
      'No poop logged in the {{days}} days after the last one on {{date}}.',
    weight_loss:
      '{{weight}} logged, down {{percent}}% from {{highestWeight}} on {{date}}.',
    gradual_rise:
      '{{pees}} a day logged since {{date}}, up from {{usual}} a day three to six months earlier.',
  },
  bloodSigns: {
    blood: 'Blood',
    red: 'Red color',
    black: 'Black color',
    'blood+red': 'Blood and red color',
    'blood+black': 'Blood and black color',
    'red+black': 'Red and black color',
    'blood+red+black': 'Blood, red color and black color',
  },
  pees_one: '{{amount}} pee',
  pees_other: '{{amount}} pees',
  attempts_one: '{{count}} try with nothing coming out',
  attempts_other: '{{count}} tries with nothing coming out',
  lowPees_one: '{{count}} low-volume pee',
  lowPees_other: '{{count}} low-volume pees',
  conjunction: ' and ',
  earlierOnset: 'The first signs date from {{date}}.',
  // By anomaly type, or else by severity.
  advice: {
    warning: 'Please book a vet visit.',
    danger: 'Please book a vet visit today.',
    no_pee: 'If your cat has not peed, call now for a vet visit.',
    emergency: 'A cat that cannot pee needs emergency care. Call a vet now.',
  },
  showOthers_one: 'Show {{count}} more alert',
  showOthers_other: 'Show {{count}} more alerts',
  showUrgentOthers_one: 'Show 1 urgent alert',
  showUrgentOthers_other: 'Show {{count}} more alerts, {{urgentCount}} urgent',
  hideOthers: 'Show fewer alerts',
};

export const statements = {
  title: 'Statements',
  intro: 'Every payment and refund of a period, with the net total. Ready for an expense claim.',
  period: 'Period',
  presets: {
    thisMonth: 'This month',
    lastMonth: 'Last month',
    thisYear: 'This year',
    lastYear: 'Last year',
  },
  from: 'First day',
  to: 'Last day',
  errors: {
    incomplete: 'Enter a complete date.',
    reversed: 'The last day can’t be before the first day.',
  },
  card: 'Card',
  allCardsHint: 'Including cards that you have unlinked',
  format: 'Format',
  formats: {
    pdf: { title: 'PDF', hint: 'To read, print or send' },
    csv: { title: 'CSV', hint: 'To open in a spreadsheet' },
  },
  share: 'Share statement',
  download: 'Download statement',
  fileName: 'saldika-statement-{{from}}-to-{{to}}',
};

export default {
  companyRequired: 'A report covers one company. Name a company or a branch.',
  datesReversed: 'The last date is before the first.',
  pdfFailed: 'The PDF could not be saved: %{detail}',
};

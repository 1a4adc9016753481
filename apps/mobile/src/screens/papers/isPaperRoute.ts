/** The screens that are finished once a paper has gone into a case. */
export const isPaperRoute = ({ name }: { name: string }) =>
  ['PaperCapture', 'PaperResult', 'FillCase'].includes(name);

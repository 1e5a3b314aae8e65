export const ExportPdfScreen = () => null;

/** What is wrong with a file of tasks, or with one of its rows. */
export const importFault = {
  nothingImported: "Nothing was imported. Row {{row}}, $t(exported.heading.{{column}}): {{cause}}",
  columnTwice: 'The header has the column "$t(exported.heading.{{column}})" more than once',
  noColumn: 'The header has no column "$t(exported.heading.{{column}})"',
  noHeader:
    "Send a CSV, TSV or xlsx file with a header row that names: assignee, title, date, start, minutes, points, type, description",
  tooManyTasks: "A file can have at most {{most}} tasks",
  spareCells: "Row {{row}} has more cells than the header",
  noMember: 'No member has the name or address "{{cell}}"',
  namesakes: 'Two members are called "{{cell}}". Use the e-mail address',
  markedNamesakes:
    'Two members are called "{{cell}}". Use the e-mail address or the mark from Team, as in "{{example}}"',
  failedFormula: 'The formula here gives the error "{{cell}}"',
  lostResult: "An xls file can lose this formula's result. Save the workbook as xlsx",
  noType: 'There is no task type "{{cell}}"',
  notADate: '"{{cell}}" is not a date. Write it as YYYY-MM-DD',
  twoDates: '"{{cell}}" could be {{dayFirst}} or {{monthFirst}}',
  notATime: '"{{cell}}" is not a time. Write it as 09:30',
  yesOrNo: "Write yes or no",
  damaged: "The file could not be read. Save it as xlsx or CSV, without a password.",
  openDocument: "This is an OpenDocument file (.ods). Choose File → Save As, and the type xlsx.",
  openQuote: "Row {{row}} has a quotation mark that is not closed",
  unpacksTooLarge: "The workbook can unpack to at most {{megabytes}} MB",
  tooManyCells:
    "A sheet can span at most {{millions}} million cells. Copy the tasks to a new sheet.",
  tooMuchText:
    "A file can hold at most {{millions}} million characters. Its longest row is row {{row}}",
  tooMuchTime: "The file takes too much time to read. Copy the tasks to a new file, and send that.",
  tooMuchMemory:
    "The file takes too much memory to read. Copy the tasks to a new file, and send that.",
  encoding: "Name an encoding such as windows-1250",
  noSheet: "The workbook shows no sheet of this name",
} as const;

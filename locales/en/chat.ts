export const chat = {
  dictation: {
    start: 'Dictate',
    stop: 'Stop dictating',
    denied: "To dictate, allow the microphone in your phone's settings.",
    failed: "Dictation isn't working right now. You can type instead.",
  },
};

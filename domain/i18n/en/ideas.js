export default {
  gone: 'That idea has been deleted or is already in the plan.',
  tooLong: 'These notes are too long to add at once. Add half of the list, and then the rest.',
};

export default {
  calendar: {
    name: 'Gluten-free events',
    cancelled: 'Cancelled: {{title}}',
  },
};

export const arbiter = {
  picker: {
    search: 'Search contacts',
    nobody: 'No contact matches.',
    typeName: 'Type a name to add your first contact.',
    more: 'Search to find the others.',
    add: 'Add “{{name}}” as a contact',
    choose: 'Choose a contact',
    change: 'Change',
    remove: '{{name}}, remove',
  },
};

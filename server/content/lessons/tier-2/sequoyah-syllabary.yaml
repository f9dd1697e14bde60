title: Talking Leaves
tier: 2
steps:
  - read: Sequoyah was a Cherokee silversmith who could not read any language. He saw settlers send messages on paper and decided that his own people should have that power.
  - spell: To which nation did Sequoyah belong?
    answer: Cherokee
    acceptedAnswers: [the Cherokee, Cherokee Nation]
  - read: He worked for about twelve years while neighbors mocked him. In the end he made one sign for each syllable. The system in use today has 85.
  - spell: Spell "syllable".
    answer: syllable
  - spell: How many signs are in use today?
    answer: 85
    acceptedAnswers: [eighty-five]
  - read: To convince doubters, he and his young daughter were kept apart and read each other's messages. Within a few years thousands could read, and by 1828 they had a newspaper.
  - spell: Which family member helped him prove it?
    answer: daughter
    acceptedAnswers: [his daughter]
  - spell: What keeps a person going when others doubt them?

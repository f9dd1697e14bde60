title: The Toughest Animal in the Moss
tier: 2
steps:
  - read: A tardigrade is about the size of the period at the end of a sentence. It plods through wet moss on eight clawed legs, which earned it the nickname water bear.
  - spell: How many legs does it have?
    answer: 8
    acceptedAnswers: [eight]
  - read: When its home dries out, it curls up and almost stops living. It can wait like that for years. Add water, and it may be moving within hours.
  - spell: What brings a dried tardigrade back into action?
    answer: water
  - spell: Spell "curls".
    answer: curls
  - read: In 2007, dried tardigrades spent ten days exposed to the vacuum of space. Some came home, woke up and laid healthy eggs.
  - spell: Spell "vacuum".
    answer: vacuum
  - spell: What helps you get through a hard stretch?

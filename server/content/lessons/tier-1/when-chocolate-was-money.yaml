title: When Chocolate Was Money
tier: 1
steps:
  - read: Chocolate comes from the cacao tree of the American tropics. Its pods sprout straight from the trunk, and each holds about forty beans.
  - spell: Spell "cacao".
    answer: cacao
  - spell: At forty beans a pod, how many beans are in two pods?
    answer: 80
    acceptedAnswers: [eighty]
  - read: The Maya ground the beans into a bitter, foamy drink, sometimes spiced with chili.
  - spell: What did the Maya use to spice the drink?
    answer: chili
    acceptedAnswers: [chilli, chile, pepper]
  - read: In Aztec markets the beans were money. Cheats even made fakes by filling empty bean skins with mud. Solid chocolate bars did not appear until the 1800s.
  - spell: What was inside a fake bean?
    answer: mud
  - spell: What do you value that money cannot measure?

title: The Fossil Hunter of Lyme Regis
tier: 2
steps:
  - read: Mary Anning grew up poor on the south coast of England. After storms she searched the crumbling cliffs for fossils to sell.
  - spell: What did she search the cliffs for?
    answer: fossils
    acceptedAnswers: [fossil]
  - read: She was about twelve when she uncovered the skeleton of an ichthyosaur, a sea reptile whose skull her brother had found. Later she discovered a nearly complete plesiosaur.
  - spell: About how old was she at that first great find?
    answer: 12
    acceptedAnswers: [twelve]
  - spell: Spell "skeleton".
    answer: skeleton
  - read: Experts came to learn from her, then often published without her name. Women could not join their society. Today her finds hang in a London museum, with her name beside them.
  - spell: Spell "museum".
    answer: museum
  - spell: Why does it matter who gets the credit?

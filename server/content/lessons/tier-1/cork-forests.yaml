title: Harvesting a Tree Without Felling It
tier: 1
steps:
  - read: Cork is the bark of a kind of oak. About half of the world's supply comes from Portugal, where workers peel it off with axes and leave the tree alive.
  - spell: What kind of tree gives cork?
    answer: oak
    acceptedAnswers: [an oak, cork oak]
  - read: The bark grows back and can be taken again after nine years. Workers paint a number on the trunk to record the harvest year.
  - spell: How many years pass between harvests?
    answer: 9
    acceptedAnswers: [nine]
  - spell: Spell "trunk".
    answer: trunk
  - read: Cork is full of tiny sealed spaces. In 1665, Robert Hooke described them as seen through a microscope and called them cells. Biology has used his word ever since.
  - spell: What did Hooke call the spaces?
    answer: cells
    acceptedAnswers: [cell]
  - spell: What would you plant for people a hundred years from now?

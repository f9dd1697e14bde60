title: It Started With Seven Trees
tier: 2
steps:
  - read: Women in rural Kenya told the biologist Wangari Maathai that streams were drying up and firewood was getting scarce. The forests were being cut down.
  - spell: In which country did she work?
    answer: Kenya
  - read: In 1977 she helped plant seven trees. Her Green Belt Movement then paid village women a little for each seedling that survived.
  - spell: How many trees did she start with?
    answer: 7
    acceptedAnswers: [seven]
  - spell: Spell "seedling".
    answer: seedling
  - read: She was threatened and jailed for speaking out, and she carried on. The movement has planted over fifty million trees. In 2004 she won the Nobel Prize for peace.
  - spell: Her Nobel Prize was awarded for what?
    answer: peace
  - spell: What small action could grow into something large?

title: A Game for a Cold Winter
tier: 1
steps:
  - read: In December 1891, a teacher named James Naismith needed an indoor game for a restless class in Massachusetts. He wrote thirteen rules.
  - spell: How many rules did he write?
    answer: 13
    acceptedAnswers: [thirteen]
  - spell: Spell "rules".
    answer: rules
  - read: He asked the janitor for two boxes and got two peach baskets instead. They still had bottoms, so someone had to fetch the ball after a score.
  - spell: Which fruit were the baskets made for?
    answer: peach
    acceptedAnswers: [peaches]
  - read: Players could not run with the ball, and dribbling came later. The first game ended 1 to 0. Today the sport is played worldwide, on foot and in wheelchairs.
  - spell: Spell "sport".
    answer: sport
  - spell: What would be the first rule of a game that you invented?

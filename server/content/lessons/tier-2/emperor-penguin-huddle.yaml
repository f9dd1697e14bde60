title: Taking Turns in the Cold
tier: 2
steps:
  - read: Emperor penguins breed in the Antarctic winter. The mother lays one egg, passes it to the father and walks off to feed at sea.
  - spell: Which parent keeps the egg?
    answer: father
    acceptedAnswers: [the father, dad, male, the dad, the male]
  - read: He balances it on his feet under a flap of warm skin for about two months. From his arrival to her return, he may go four months without food.
  - spell: For about how many months does he hold the egg?
    answer: 2
    acceptedAnswers: [two]
  - read: To survive, thousands of males form a huddle. Small steps ripple through the crowd, so the birds on the freezing edge slowly get their turn in the warm middle.
  - spell: Spell "huddle".
    answer: huddle
  - spell: What does a group owe to the ones on its edge?

title: An Insult Becomes a Name
tier: 3
steps:
  - read: In the 1860s, the judges of the official Paris art show preferred smooth, formal pictures. They often rejected painters who worked outdoors in quick, visible strokes.
  - spell: Spell "rejected".
    answer: rejected
  - read: In 1874, Claude Monet, Berthe Morisot and their friends held their own exhibition. A critic mocked a Monet sunrise as a mere impression, and the group became the Impressionists.
  - spell: What did the group become known as?
    answer: Impressionists
    acceptedAnswers: [the Impressionists]
  - spell: In what year did they hold their own show?
    answer: 1874
  - read: New paint tubes let them chase changing light anywhere. Monet painted one cathedral about thirty times, and it never looked the same twice.
  - spell: What kind of building did Monet paint again and again?
    answer: cathedral
    acceptedAnswers: [a cathedral]
  - spell: What could you look at thirty times and still find interesting?

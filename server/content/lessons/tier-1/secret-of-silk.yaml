title: The Secret of Silk
tier: 1
steps:
  - read: Silk begins with a caterpillar that eats mulberry leaves. Left to grow up, it would become a pale moth.
  - spell: What does the caterpillar grow into?
    answer: moth
    acceptedAnswers: [a moth, pale moth, a pale moth]
  - read: For about three days it spins a cocoon from a single thread, which can be half a mile long. Workers unwind several threads at once and twist them together.
  - spell: About how many days does the spinning take?
    answer: 3
    acceptedAnswers: [three]
  - spell: Spell "twist".
    answer: twist
  - read: China guarded the method for centuries. One old account says that two monks finally smuggled the eggs west, hidden inside hollow canes.
  - spell: Who is said to have smuggled the eggs?
    answer: monks
    acceptedAnswers: [two monks]
  - spell: When is it fair to keep useful knowledge secret?

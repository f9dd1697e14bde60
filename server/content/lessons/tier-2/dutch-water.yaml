title: Living Below the Sea
tier: 2
steps:
  - read: About a quarter of the Netherlands lies below sea level. For centuries, the Dutch have walled off wet ground with dikes and pumped it dry, at first with windmills.
  - spell: Spell "Dutch".
    answer: Dutch
  - read: Land won this way is called a polder. Everyone behind a dike depends on it, so neighbors formed water councils long before the country had a parliament.
  - spell: What is the drained land called?
    answer: polder
    acceptedAnswers: [a polder]
  - read: After a deadly flood in 1953, engineers built giant storm barriers. Lately they have also moved some dikes back, giving rivers room to spread safely.
  - spell: In what year was that flood?
    answer: 1953
  - spell: When is it wiser to make room for a problem than to fight it?

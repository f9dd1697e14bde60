title: The Twisted Ladder
tier: 3
steps:
  - read: The nucleus of a human cell holds about six feet of DNA, tightly coiled. It carries instructions in a chemical alphabet of only four letters.
  - spell: Spell "instructions".
    answer: instructions
  - spell: How many letters are in DNA's alphabet?
    answer: 4
    acceptedAnswers: [four]
  - read: In 1953, James Watson and Francis Crick described its shape, a double helix like a twisted ladder. They relied on X-ray work by Rosalind Franklin, who got little credit at the time.
  - spell: What is the shape of DNA called?
    answer: double helix
    acceptedAnswers: [a double helix, helix, twisted ladder, a twisted ladder]
  - read: The shape explains how life copies itself. The ladder splits down the middle, and each half guides the building of a new partner. Any two people match in about 99.9 percent of their DNA.
  - spell: What makes you who you are, apart from your genes?

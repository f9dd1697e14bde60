title: Measuring Earth With a Shadow
tier: 3
steps:
  - read: About 2,200 years ago, Eratosthenes ran the great library of Alexandria. He learned that in a town far to the south, the midsummer sun stood directly overhead at noon.
  - spell: In which city was his library?
    answer: Alexandria
  - read: At the same moment in his own city, an upright pole cast a shadow. Its angle was one fiftieth of a circle, so the two places must be one fiftieth of the way around Earth apart.
  - spell: In modern units the gap is about 500 miles. What is 500 times 50?
    answer: 25000
    acceptedAnswers: [twenty-five thousand]
  - read: Multiplying gave him the circumference, the distance around the whole planet. He came remarkably close, using only geometry.
  - spell: Spell "circumference".
    answer: circumference
  - spell: What big question would you like to find a way to answer?

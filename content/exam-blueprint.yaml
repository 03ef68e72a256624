# Questions per exam, by topic number. The decree says only that the draw is random,
# so this is an approximation; docs/content.md gives its source.
1: 1
2: 1
3: 1
4: 1
5: 2
6: 1
7: 1
8: 1
9: 1
10: 1
11: 1
12: 2
13: 2
14: 1
15: 1
16: 1
17: 2
18: 1
19: 1
20: 1
21: 1
22: 2
23: 1
24: 1
25: 1
